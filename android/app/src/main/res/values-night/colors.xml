<?xml version="1.0" encoding="utf-8"?>
<!-- From src/theme/colors.ts. -->
<resources>
    <color name="canvas">#101010</color>
    <color name="surface">#1f1f1f</color>
    <color name="text">#f3f4f6</color>
    <color name="muted_text">#9ca3af</color>
    <color name="accent">#a5b4fc</color>
</resources>
