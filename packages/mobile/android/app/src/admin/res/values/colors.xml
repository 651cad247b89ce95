<?xml version="1.0" encoding="utf-8"?>
<!-- A dark icon tells the moderators' app from the drivers'. -->
<resources>
    <color name="icon_ground">#1C1C1E</color>
</resources>
