<resources>
    <string name="app_name">Tongban</string>
</resources>
