<resources>
    <string name="app_name">Haler</string>
</resources>
