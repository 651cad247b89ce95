<?xml version="1.0" encoding="utf-8"?>
<!-- The moderators' app needs only the internet, whatever the linked libraries ask for. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" tools:node="remove" />
    <uses-permission android:name="android.permission.VIBRATE" tools:node="remove" />
    <uses-permission android:name="android.permission.WAKE_LOCK" tools:node="remove" />

    <application>
        <!-- Facebook's redirect must go to the drivers' app when both are installed. -->
        <activity android:name="net.openid.appauth.RedirectUriReceiverActivity" tools:node="remove" />
    </application>
</manifest>
