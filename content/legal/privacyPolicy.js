export const PRIVACY_POLICY_HTML = `
<p><small>Last updated 11 January 2027</small></p>
<p>Evenkeel has no account and no server. Its makers cannot see your records, and collect nothing
about you.</p>

<h2>What is stored, and where</h2>
<p>Everything you enter is stored in the app's private storage on this phone. Evenkeel keeps it out
of iCloud and Google backups, so this phone holds the only copy until you export one. Restore points
are extra copies in the app's cache on this phone.</p>
<p>Your price service key and the app lock setting are kept in the phone's secure storage, and are
never exported.</p>

<h2>What leaves this phone</h2>
<p>Of your records, only ticker symbols. To get a live price, Evenkeel asks the price service named
in More, under Live prices. That service sees:</p>
<ul>
<li>each symbol that you hold, watch, type into a form or open, and one sample symbol when you test
the connection;</li>
<li>your key for the service, if you added one;</li>
<li>your IP address, the time, and the technical details that every web request carries.</li>
</ul>
<p>It never receives share counts, amounts, notes or any other record. A holding that you price
yourself is never sent. The service's own privacy policy applies to what it sees. If no service is
set up, Evenkeel makes no network requests.</p>

<h2>Exports</h2>
<p>An export is an unencrypted file with all your records. It goes only where you send it. If you
copy it, other apps and your other devices may be able to read the clipboard.</p>

<h2>Notifications and app lock</h2>
<p>Notifications are scheduled on the phone itself. They show a reminder's title, a person's name or
a bill's name, possibly on the lock screen, and never a bill's amount. App lock asks your phone to
check your face, fingerprint or passcode; Evenkeel learns only whether the check passed.</p>

<h2>What Evenkeel does not do</h2>
<p>It shows no adverts and contains no analytics, tracking or crash reporting. It does not use your
location, contacts, camera or microphone.</p>

<h2>Deleting your data</h2>
<p>Delete all data, in More, removes your records, settings, saved prices, restore points, key and
notifications. It cannot remove exports that you saved elsewhere. Removing the app removes your
records too, but an iPhone can keep the key in its keychain, so delete all data first.</p>

<h2>Changes</h2>
<p>This policy is part of the app, and changes only when you update the app.</p>
`;
