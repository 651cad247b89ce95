<?xml version="1.0" encoding="utf-8"?>
<!-- The colours that show before the first screen does. -->
<resources>
    <color name="page">#FCFCFC</color>
    <color name="accent">#0761E0</color>
    <color name="icon_ground">#0761E0</color>
</resources>
