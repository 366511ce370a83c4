<resources>
    <string name="app_name">Doctor Companion</string>
</resources>
