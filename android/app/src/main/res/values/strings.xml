<resources>
    <string name="app_name">Exam Timer</string>
</resources>
