"""Random operation sequences against the API, compared with an in-memory model of the flow."""

import asyncio
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from hypothesis import HealthCheck, seed, settings, strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from tests.approvals.helpers import get_read_times

RANDOM_SEED = 20270310
MAX_STEP_COUNT = 4
HYPOTHESIS_SETTINGS = settings(
    max_examples=50,
    stateful_step_count=6,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
FINAL_STATES = {"approve": "approved", "reject": "rejected", "withdraw": "withdrawn"}

ROLES = strategies.sampled_from(
    ["first_approver", "second_approver", "submitter", "cc_user", "colleague", "admin"]
)
ACTIONS = strategies.sampled_from(list(FINAL_STATES))
STEPS = strategies.integers(1, MAX_STEP_COUNT)


@dataclass
class FlowModel:
    """The expected request. People are identified by their attribute name in `ApprovalTeam`."""

    approvers: list[str]
    state: str = "pending"
    current_step: int = 1
    actions: list[tuple[int, str, str]] = field(default_factory=list)
    read_times: dict[str, datetime] = field(default_factory=dict)

    def get_current_approver(self):
        return self.approvers[self.current_step - 1]

    def is_participant(self, role):
        return role in {"submitter", "cc_user", *self.approvers}

    def is_viewer(self, role):
        return role == "admin" or self.is_participant(role)

    def get_action_status(self, role, action, step):
        if not self.is_viewer(role):
            return 404
        if self.state != "pending" or step != self.current_step:
            return 409
        if role != ("submitter" if action == "withdraw" else self.get_current_approver()):
            return 403
        return 409 if action == "withdraw" and self.actions else 200

    def apply_action(self, role, action):
        self.actions.append((self.current_step, role, action))
        if action == "approve" and self.current_step < len(self.approvers):
            self.current_step += 1
        else:
            self.state = FINAL_STATES[action]

    def get_segment_memberships(self, role):
        has_acted = any(actor == role for _, actor, _ in self.actions)
        return {
            "toMe": self.state == "pending" and role == self.get_current_approver(),
            "submitted": role == "submitter",
            "cc": role == "cc_user",
            "done": has_acted or (self.state != "pending" and self.is_participant(role)),
        }


class ApprovalFlowMachine(RuleBasedStateMachine):
    """Runs in a worker thread, because Hypothesis is synchronous and the clients are not."""

    def __init__(self, event_loop, team, create_request, clock):
        super().__init__()
        self.event_loop = event_loop
        self.users = vars(team)
        self.create_request = create_request
        self.clock = clock

    def run_coroutine(self, coroutine):
        self.clock.advance_time(timedelta(seconds=1))
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result()

    @initialize(approvers=strategies.lists(ROLES, min_size=2, max_size=MAX_STEP_COUNT), step=STEPS)
    def submit_request(self, approvers, step):
        """Start at `step`, because most random sequences finish a request at its first step."""
        self.model = FlowModel(list(approvers))
        self.request = self.run_coroutine(
            self.create_request(approvers=[self.users[role] for role in approvers])
        )
        while self.model.current_step < min(step, len(approvers)):
            self.decide_current_step("approve")

    @rule(role=ROLES, action=ACTIONS, step=STEPS)
    def send_action(self, role, action, step):
        response = self.run_coroutine(self.users[role].send_action(self.request, action, step))

        assert response.status_code == self.model.get_action_status(role, action, step)
        if response.is_success:
            self.model.apply_action(role, action)

    @rule(action=strategies.sampled_from(["approve", "reject"]))
    def decide_current_step(self, action):
        self.send_action(self.model.get_current_approver(), action, self.model.current_step)

    @rule()
    def withdraw_request(self):
        self.send_action("submitter", "withdraw", self.model.current_step)

    @rule(step=STEPS, role=ROLES)
    def reassign_step(self, step, role):
        model = self.model
        is_pending = model.state == "pending" and model.current_step <= step <= len(model.approvers)

        response = self.run_coroutine(
            self.users["admin"].reassign_step(self.request, step, self.users[role])
        )

        assert response.status_code == (200 if is_pending else 409)
        if is_pending:
            model.approvers[step - 1] = role

    @rule(role=ROLES)
    def mark_read(self, role):
        response = self.run_coroutine(self.users[role].mark_read(self.request))

        assert response.status_code == (204 if self.model.is_viewer(role) else 404)
        if response.is_success:
            self.model.read_times.setdefault(role, self.clock.get_current_time())

    @rule(role=ROLES)
    def check_segments(self, role):
        for segment, is_expected in self.model.get_segment_memberships(role).items():
            request_ids = self.run_coroutine(self.users[role].list_request_ids(segment, limit=1))
            assert (self.request["id"] in request_ids) == is_expected, segment

    @invariant()
    def check_request_matches_model(self):
        model = self.model
        roles = {user.id: role for role, user in self.users.items()}

        request = self.run_coroutine(self.users["submitter"].get_request(self.request))

        assert (request["state"], request["currentStep"]) == (model.state, model.current_step)
        assert [roles[step["approverId"]] for step in request["steps"]] == model.approvers
        assert [
            (action["step"], roles[action["actorId"]], action["action"])
            for action in request["actions"]
        ] == model.actions
        assert {
            roles[user_id]: read_at and datetime.fromisoformat(read_at)
            for user_id, read_at in get_read_times(request).items()
        } == {role: model.read_times.get(role) for role in [*model.approvers, "cc_user"]}


async def test_flow_matches_model(team, create_approval_request, clock):
    event_loop = asyncio.get_running_loop()

    @seed(RANDOM_SEED)
    def create_machine():
        return ApprovalFlowMachine(event_loop, team, create_approval_request, clock)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=HYPOTHESIS_SETTINGS)
