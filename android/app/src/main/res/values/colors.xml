<resources>
    <color name="icon_background">#2563EB</color>
</resources>
