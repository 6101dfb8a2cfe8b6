<resources>
    <string name="app_name">Emberbeat</string>
</resources>
