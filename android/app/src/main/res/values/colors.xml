<resources>
    <color name="accent">#C4350F</color>
    <color name="ground">#F4F4F5</color>
    <color name="icon_ground">#C4350F</color>
</resources>
