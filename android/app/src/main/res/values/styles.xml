<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/brand_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/brand_primary</item>
        <item name="colorPrimaryDark">@color/brand_background</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
