// Node has these and the phones' engine lacks them, so a test that leans on one must fail here.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Object.groupBy;
