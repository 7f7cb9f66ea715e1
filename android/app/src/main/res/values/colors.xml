<resources>
    <!-- The same values as in src/globalStyles. -->
    <color name="primary">#C2451C</color>
    <color name="background">#F4F8FC</color>
</resources>
