import moment from 'moment';
import {getSubscriptionStatus} from '../../billing/entitlementRules';
import {strings} from './strings';

function describeTerm({active, inTrial, expiresAt, willRenew, isExpiryEstimated, hasPaymentProblem}) {
  if (hasPaymentProblem) {
    return strings.paymentProblem;
  }
  if (!expiresAt) {
    return active && (willRenew === false ? strings.willNotRenew : strings.renewsAutomatically);
  }
  const date = moment(expiresAt).format('ll');
  if (!active) {
    return strings.endedOn(date);
  }
  if (isExpiryEstimated) {
    return strings.endsAbout(date);
  }
  return inTrial || willRenew === false ? strings.endsOn(date) : strings.renewsOn(date);
}

export function describeSubscription(entitlement) {
  const detailParts = [strings.planNames[entitlement.productId], describeTerm(entitlement)];
  return {
    title: strings.statuses[getSubscriptionStatus(entitlement)],
    subtitle: detailParts.filter(Boolean).join(' · '),
  };
}
