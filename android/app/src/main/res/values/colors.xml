<resources>
    <color name="accent">#2F6F3F</color>
    <color name="bootsplash_background">#FAF7F2</color>
    <color name="ic_launcher_background">#2F6F3F</color>
</resources>
