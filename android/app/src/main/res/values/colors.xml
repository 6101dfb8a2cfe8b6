<?xml version="1.0" encoding="utf-8"?>
<!-- These values mirror src/constants/theme.js. -->
<resources>
    <color name="app_background">#0B0B0C</color>
    <color name="app_gradient_end">#3A1119</color>
    <color name="app_heading">#FDF5E6</color>
    <color name="app_icon_tint">#FFD5A9</color>
    <color name="app_primary">#FC6C14</color>
</resources>
