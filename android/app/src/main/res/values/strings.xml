<resources>
    <string name="app_name">Molaro</string>
</resources>
