<resources>
    <color name="accent">#007A3D</color>
    <color name="icon_background">#007A3D</color>
    <color name="page_background">#FFFFFF</color>
</resources>
