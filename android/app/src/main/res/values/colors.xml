<resources>
    <color name="brand">#0A6FA8</color>
    <color name="primary">#0A6FA8</color>
    <color name="background">#F8FAFC</color>
</resources>
