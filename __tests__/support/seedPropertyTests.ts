import fc from 'fast-check';

// A fixed seed makes every run identical. PROPERTY_SEED explores other cases.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
