from fastapi import FastAPI


def describe_socket_frames(app: FastAPI) -> None: ...  # SCAFFOLD
