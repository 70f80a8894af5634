export const TERMS_HTML = `
<p><small>Last updated 11 January 2027</small></p>
<p>Evenkeel is free. Every feature is included, with no payment and no adverts. By using it you
accept these terms.</p>

<h2>Your records are yours</h2>
<p>They are stored only on this phone. Nobody else holds a copy, so nobody can recover them if the
phone is lost or the app is removed. Export them from More regularly, and keep the file safe.</p>

<h2>Not financial advice</h2>
<p>Evenkeel does arithmetic on what you enter. Its totals, forecasts and reading material are for
information and education. They are not financial, investment, tax or legal advice, and they are no
recommendation to buy or sell anything.</p>

<h2>Check what matters</h2>
<p>Evenkeel does not pay bills, hold money or place trades. Figures depend on the amounts, dates and
exchange rates that you enter. Check important figures and deadlines against your own statements.</p>

<h2>Prices and reading material</h2>
<p>Live prices come from another company's service, under its terms, and may be late, wrong or
unavailable. Market and company figures are fixed at the dates shown. The write-ups and chapters were
written by a language model from the sources credited in About. Nobody named in them endorses
Evenkeel. Your phone may deliver a notification late, or not at all.</p>

<h2>No warranty</h2>
<p>The app is provided as it is. As far as the law allows, its makers are not liable for losses that
arise from using it. Nothing here limits rights that the law gives you as a consumer.</p>

<h2>Typeface</h2>
<p>Evenkeel uses Inter, under the <a href="https://openfontlicense.org">SIL Open Font License</a>.</p>
`;
