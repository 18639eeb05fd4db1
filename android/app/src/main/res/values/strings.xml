<resources>
    <string name="app_name">Stratum RADS</string>
</resources>
