<resources>
    <string name="app_name">Clearmile</string>
</resources>
