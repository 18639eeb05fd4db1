<resources>
    <string name="app_name">StratumRads</string>
</resources>
