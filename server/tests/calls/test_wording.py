from kinlog.calls.wording import describe_call
from kinlog.models.calls import CallEndReason, CallMode


def test_each_end_reason_has_its_own_wording():
    descriptions = {describe_call(CallMode.VOICE, end_reason, None) for end_reason in CallEndReason}

    assert len(descriptions) == len(CallEndReason)


def test_answered_call_states_its_duration():
    assert describe_call(CallMode.VIDEO, CallEndReason.COMPLETED, 723) == "Video call, answered, 12 min 3 sec"
