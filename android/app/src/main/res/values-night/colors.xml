<resources>
    <color name="accent">#6FCF85</color>
    <color name="bootsplash_background">#0F172A</color>
</resources>
