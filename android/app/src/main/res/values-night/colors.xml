<resources>
    <color name="primary">#5ED4D4</color>
    <color name="window_background">#0A1214</color>
</resources>
