<?xml version="1.0" encoding="utf-8"?>
<!-- The name under the moderators' icon. -->
<resources>
    <string name="app_name" translatable="false">Spanlight Admin</string>
</resources>
