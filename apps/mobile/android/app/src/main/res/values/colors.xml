<!-- Written by `npm run icons`. -->
<resources>
    <color name="paper">#F5F1E4</color>
    <color name="yellow">#EDB92E</color>
    <color name="blue">#2450D0</color>
    <color name="red">#BC271B</color>
</resources>
