<resources>
    <color name="brand">#1E5BAC</color>
    <color name="canvas">#F5F7FF</color>
</resources>
