<!-- From the dark tokens of @pairfold/theme. -->
<resources>
    <color name="canvas">#0E151F</color>
    <color name="primary">#62AEF7</color>
</resources>
