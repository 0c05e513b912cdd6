<resources>
    <string name="app_name">Intray</string>
</resources>
