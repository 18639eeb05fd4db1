<resources>
    <color name="ic_launcher_background">#08757A</color>
    <color name="primary">#08757A</color>
    <color name="window_background">#F3F6F6</color>
</resources>
