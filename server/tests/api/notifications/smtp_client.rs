use std::{collections::HashSet, time::Duration};

use virada_server::{
    domain::{
        notification_text::Email,
        notifications::{AttentionReason, NotificationPayload},
    },
    integrations::mailer::{Mailer, SmtpMailer},
};

use super::{
    delivery_app::{build_cleaning_payload, spawn_delivery_app_with},
    fake_push_gateway::PushBehavior,
    mock_smtp_server::{ACCEPT_REPLY, MAIL_FROM, MockSmtpServer, NO_REPLY},
};

fn create_mailer(server: &MockSmtpServer) -> SmtpMailer {
    SmtpMailer::new(&server.url, MAIL_FROM, Duration::from_secs(10)).unwrap()
}

fn build_email() -> Email {
    Email {
        recipient: "olivia@example.com".into(),
        subject: "Limpeza concluída".into(),
        text_body: "Olá".into(),
        html_body: "<p>Olá</p>".into(),
    }
}

#[tokio::test]
async fn accepted_email_has_its_addresses_subject_and_both_bodies() {
    let server = MockSmtpServer::start(ACCEPT_REPLY).await;

    create_mailer(&server)
        .send_email(&build_email())
        .await
        .unwrap();

    let received = server.messages.list_items().remove(0);
    let message = received.parse_source();
    assert!(received.source.contains(&format!("From: {MAIL_FROM}\r\n")));
    assert!(received.source.contains("To: olivia@example.com\r\n"));
    assert_eq!(message.subject(), Some("Limpeza concluída"));
    assert_eq!(message.body_text(0).unwrap(), "Olá");
    assert_eq!(message.body_html(0).unwrap(), "<p>Olá</p>");
}

#[tokio::test]
async fn rejected_email_is_an_error() {
    let server = MockSmtpServer::start("554 Rejected\r\n").await;

    let error = create_mailer(&server)
        .send_email(&build_email())
        .await
        .unwrap_err();

    assert!(error.to_string().contains("554"), "{error}");
}

#[tokio::test]
async fn malformed_reply_is_an_error() {
    let server = MockSmtpServer::start("HTTP/1.1 400 Bad Request\r\n").await;

    let error = create_mailer(&server)
        .send_email(&build_email())
        .await
        .unwrap_err();

    assert!(error.to_string().contains("response error"), "{error}");
}

#[tokio::test]
async fn server_that_stalls_after_the_message_times_out() {
    let server = MockSmtpServer::start(NO_REPLY).await;
    let mailer = SmtpMailer::new(&server.url, MAIL_FROM, Duration::from_millis(200)).unwrap();

    let error = mailer.send_email(&build_email()).await.unwrap_err();

    assert_eq!(error.to_string(), "SMTP send timed out after 200ms");
}

#[tokio::test]
async fn connections_are_not_reused() {
    let server = MockSmtpServer::start(ACCEPT_REPLY).await;
    let mailer = create_mailer(&server);

    for _ in 0..3 {
        mailer.send_email(&build_email()).await.unwrap();
    }

    let messages = server.messages.list_items();
    let ports: HashSet<_> = messages.iter().map(|item| item.client_port).collect();
    assert_eq!(ports.len(), 3);
}

#[tokio::test]
async fn markup_in_a_house_name_arrives_as_text() {
    let server = MockSmtpServer::start(ACCEPT_REPLY).await;
    let app = spawn_delivery_app_with(&server.list_variables()).await;
    let house_name = r#"<b>Casa</b> & "Mar""#;
    let payload = NotificationPayload {
        house_name: Some(house_name.into()),
        ..build_cleaning_payload()
    };
    app.store_batch(|batch| batch.alert_owner(AttentionReason::Declined, payload))
        .await;

    app.run_delivery_jobs().await;

    let received = server.messages.list_items().remove(0);
    let message = received.parse_source();
    let html_body = message.body_html(0).unwrap();
    assert_eq!(
        message.subject().unwrap(),
        format!("Cleaning declined: {house_name}")
    );
    assert!(message.body_text(0).unwrap().contains(house_name));
    assert!(mail_parser::decoders::html::html_to_text(&html_body).contains(house_name));
    assert!(!html_body.contains("<b>"));
}

#[tokio::test]
async fn line_breaks_in_a_message_arrive_as_text() {
    let server = MockSmtpServer::start(ACCEPT_REPLY).await;
    let app = spawn_delivery_app_with(&server.list_variables()).await;
    app.gateway.set_behavior(PushBehavior::Fail);
    app.send_cleaner_message("Olá\r\nBcc: ana@example.com\n.\nAté já")
        .await;

    app.run_delivery_jobs().await;

    let received = server.messages.list_items().remove(0);
    let message = received.parse_source();
    let (text_body, html_body) = (message.body_text(0).unwrap(), message.body_html(0).unwrap());
    let expected_subject = "Message from Ana Souza: Olá Bcc: ana@example.com . Até já";
    assert_eq!(message.subject(), Some(expected_subject));
    assert_eq!(message.bcc(), None);
    assert!(text_body.contains("Olá\r\nBcc: ana@example.com\r\n.\r\nAté já"));
    assert!(html_body.contains("Olá<br>Bcc: ana@example.com<br>.<br>Até já"));
}
