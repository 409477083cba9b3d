/** @param {import('@api/generated/schema').RequestStepResponse} step */
export const isPendingStep = step =>
  step.status === 'current' || step.status === 'upcoming';

export const getPendingSteps = request => request.steps.filter(isPendingStep);
