<!-- From the light tokens of @pairfold/theme. -->
<resources>
    <color name="canvas">#F5FAFF</color>
    <color name="primary">#126BC4</color>
</resources>
