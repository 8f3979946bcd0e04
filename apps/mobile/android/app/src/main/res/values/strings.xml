<resources>
    <string name="app_name">Pairfold</string>
</resources>
