<resources>
    <string name="app_name">Anyspoke</string>
</resources>
