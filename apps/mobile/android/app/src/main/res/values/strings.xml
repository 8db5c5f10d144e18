<resources>
    <string name="app_name">Farnod</string>
</resources>
