<?xml version="1.0" encoding="utf-8"?>
<!-- The launch screen is the page's colour, under the icon from Android 12 on. -->
<resources>
    <style name="Theme.Spanlight" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
