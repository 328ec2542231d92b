<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.CAMERA" />
    <uses-permission android:name="android.permission.RECORD_AUDIO" />
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
    <uses-permission android:name="android.permission.VIBRATE" />
    <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
    <uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_LOCATION" />

    <!-- Libraries ask for these, and Haler uses none of them. -->
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.DOWNLOAD_WITHOUT_NOTIFICATION" tools:node="remove" />
    <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove" />

    <uses-feature android:name="android.hardware.camera" android:required="false" />
    <uses-feature android:name="android.hardware.microphone" android:required="false" />
    <uses-feature android:name="android.hardware.location.gps" android:required="false" />

    <queries>
        <intent>
            <action android:name="android.speech.RecognitionService" />
        </intent>
    </queries>

    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:roundIcon="@mipmap/ic_launcher_round"
      android:allowBackup="false"
      android:theme="@style/AppTheme"
      android:usesCleartextTraffic="${usesCleartextTraffic}"
      android:supportsRtl="false">
      <activity
        android:name=".MainActivity"
        android:label="@string/app_name"
        android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:theme="@style/SplashTheme"
        android:launchMode="singleTask"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
        <intent-filter>
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <category android:name="android.intent.category.BROWSABLE" />
            <data android:scheme="haler" />
        </intent-filter>
        <!-- APP_SECTIONS of the contract. Public invoices and sign-in stay in the browser. -->
        <intent-filter android:autoVerify="true">
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <category android:name="android.intent.category.BROWSABLE" />
            <data android:scheme="https" android:host="${serverHost}" />
            <data android:path="/" />
            <data android:pathPrefix="/bank" />
            <data android:pathPrefix="/bot" />
            <data android:pathPrefix="/clients" />
            <data android:pathPrefix="/customers" />
            <data android:pathPrefix="/data-box" />
            <data android:pathPrefix="/documents" />
            <data android:pathPrefix="/expenses" />
            <data android:pathPrefix="/invitations" />
            <data android:pathPrefix="/ledger" />
            <data android:pathPrefix="/mileage" />
            <data android:pathPrefix="/occasional-income" />
            <data android:pathPrefix="/orders" />
            <data android:pathPrefix="/payroll" />
            <data android:pathPrefix="/recurring" />
            <data android:pathPrefix="/register" />
            <data android:pathPrefix="/sales-records" />
            <data android:pathPrefix="/settings" />
            <data android:pathPrefix="/setup" />
            <data android:pathPrefix="/stock" />
            <data android:pathPrefix="/taxes" />
            <data android:pathPrefix="/todos" />
        </intent-filter>
      </activity>

      <!-- Keeps a trip recording while the screen is locked. -->
      <service
        android:name="app.notifee.core.ForegroundService"
        android:foregroundServiceType="location"
        tools:replace="android:foregroundServiceType" />

      <meta-data android:name="com.bugsnag.android.API_KEY" android:value="${bugsnagKey}" />
    </application>
</manifest>
