<resources>
    <string name="app_name">Homestow</string>
</resources>
