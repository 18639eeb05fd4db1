<resources>
    <!-- Android 12 and later draw the launcher icon on this color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/window_background</item>
    </style>
</resources>
