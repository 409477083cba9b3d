<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#5DB2F5</color>
    <color name="window_background">#040B11</color>
</resources>
