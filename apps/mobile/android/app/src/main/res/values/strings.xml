<resources>
    <string name="app_name" translatable="false">Pairfold</string>
</resources>
