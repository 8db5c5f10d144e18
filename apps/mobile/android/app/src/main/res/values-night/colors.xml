<!-- Written by `npm run icons`. -->
<resources>
    <color name="paper">#13110E</color>
    <color name="yellow">#F2C94C</color>
    <color name="blue">#86A5FF</color>
    <color name="red">#FF8073</color>
</resources>
