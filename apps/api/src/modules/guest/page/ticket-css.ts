export const ticketCss = `@media print{main>:not(#money){display:none}}`;
