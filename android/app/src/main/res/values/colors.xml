<resources>
    <color name="action">#1A787A</color>
    <color name="page">#E4F1EF</color>
</resources>
