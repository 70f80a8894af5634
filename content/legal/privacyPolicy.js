export const PRIVACY_POLICY_HTML = `
<p><small>Last updated 11 January 2027</small></p>
<p>Evenkeel has no account and no server. Its makers cannot see your records, and collect nothing
about you.</p>

<h2>What is stored, and where</h2>
<p>Everything you enter is stored in the app's private storage on this phone. Evenkeel keeps it out
of iCloud and Google backups, so this phone holds the only copy. Removing the app removes it.</p>

<h2>What Evenkeel does not do</h2>
<p>It shows no adverts and contains no analytics, tracking or crash reporting. It does not use your
location, contacts, camera or microphone.</p>

<h2>Changes</h2>
<p>This policy is part of the app, and changes only when you update the app.</p>
`;
