<resources>
    <string name="app_name">Amble</string>
</resources>
