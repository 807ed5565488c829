// On a phone a covered screen keeps its layout, and must stay drawn for the swipe back.
export { Fragment as WhileInSight } from 'react';
