<resources>
    <string name="app_name">Pacewell</string>
</resources>
