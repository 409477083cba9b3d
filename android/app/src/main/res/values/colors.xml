<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#006EC2</color>
    <color name="accent">#006EC2</color>
    <color name="window_background">#F5F6FA</color>
</resources>
