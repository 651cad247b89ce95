<?xml version="1.0" encoding="utf-8"?>
<!-- The name under the icon, the same in every language. -->
<resources>
    <string name="app_name" translatable="false">Spanlight</string>
</resources>
