<resources>
    <string name="app_name">Price Scanner</string>
    <string name="home_widget_name">Watchlist</string>
    <string name="home_widget_description">The rates of your first three pairs.</string>
    <string name="lock_widget_name">One rate</string>
    <string name="lock_widget_description">The rate of your first pair.</string>
</resources>
