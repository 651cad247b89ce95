<?xml version="1.0" encoding="utf-8"?>
<!-- The same colours in the dark. -->
<resources>
    <color name="page">#1C1C1E</color>
    <color name="accent">#6CB4FF</color>
</resources>
