<?xml version="1.0" encoding="utf-8"?>
<!-- From src/theme/colors.ts. -->
<resources>
    <color name="canvas">#f9fafb</color>
    <color name="surface">#ffffff</color>
    <color name="text">#111827</color>
    <color name="muted_text">#5b6371</color>
    <color name="accent">#4f46e5</color>
</resources>
