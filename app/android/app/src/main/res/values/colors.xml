<!-- The values of src/presentation/constants/theme.ts. The logo is the same in both schemes. -->
<resources>
    <color name="brand">#1E40AF</color>
    <color name="window_background">#F1F5F9</color>
    <color name="logo_background">#1E40AF</color>
</resources>
